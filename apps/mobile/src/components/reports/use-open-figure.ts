import type { Figure, Period } from '@cashier/core';
import { useAppNavigation } from '@/navigation/hooks';

/** Opens the records behind a figure of this period, or of another that it is given. */
export function useOpenFigure(usual: Period): (figure: Figure, period?: Period) => void {
  const navigation = useAppNavigation();
  return (figure, { from, to } = usual) =>
    navigation.push('Figure', { figure, period: { from, to } });
}

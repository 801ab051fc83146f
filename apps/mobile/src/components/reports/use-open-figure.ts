import type { Figure, Period } from '@cashier/core';
import { useAppNavigation } from '@/navigation/hooks';

/** Opens the records behind a figure of this period. */
export function useOpenFigure({ from, to }: Period): (figure: Figure) => void {
  const navigation = useAppNavigation();
  return (figure) => navigation.push('Figure', { figure, period: { from, to } });
}

import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  pickPhoto,
  recoverPhoto,
  type PhotoOrigin,
  type PhotoProblem,
  type PickedPhoto,
} from '@/services/media/pick-photo';
import type { PhotoShape } from '@/services/media/shrink-photo';
import { usePhotoPicking } from '@/stores/photo-picking';

interface PhotoPicker {
  pick(origin: PhotoOrigin): Promise<void>;
  problem: PhotoProblem | undefined;
}

/**
 * Picks a photo for the form around it. Android may restart the app while the picker is in front,
 * so the form is stored first, and comes back with its photo when it is next opened.
 */
export function usePhotoPicker(
  savedId: string | undefined,
  onPhoto: (uri: string) => void,
  shape?: PhotoShape,
): PhotoPicker {
  const { getValues, reset } = useFormContext();
  const form = `${useRoute().name}/${savedId ?? 'new'}`;
  const [problem, setProblem] = useState<PhotoProblem>();

  function take(picked: PickedPhoto | undefined): void {
    usePhotoPicking.setState({ waiting: null });
    if (!picked) return;
    setProblem('problem' in picked ? picked.problem : undefined);
    if ('uri' in picked) onPhoto(picked.uri);
  }

  const recover = useEffectEvent(() => {
    const { waiting } = usePhotoPicking.getState();
    if (waiting?.form !== form) return;
    void recoverPhoto(shape).then((picked) => {
      if (picked) reset(waiting.values, { keepDefaultValues: true });
      take(picked);
    });
  });
  useEffect(() => recover(), []);

  async function pick(origin: PhotoOrigin): Promise<void> {
    usePhotoPicking.setState({ waiting: { form, values: getValues() } });
    take(await pickPhoto(origin, shape));
  }

  return { pick, problem };
}

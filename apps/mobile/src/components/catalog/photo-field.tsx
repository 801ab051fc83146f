import { type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoundField } from '@/components/form';
import { Button, FieldFrame, IconButton, Logo, Thumbnail } from '@/components/ui';
import { OpenSettingsButton } from '@/components/scanner/open-settings-button';
import { usePhotoPicker } from '@/hooks/media/use-photo-picker';
import { usePhoto } from '@/hooks/media/use-photo';
import { KEPT_PHOTO } from '@/services/catalog/edits';
import type { PhotoShape } from '@/services/media/shrink-photo';

interface PhotoFieldProps {
  /** The product, bundle or business as it is saved. */
  saved: { id: string; photoKey: string | null } | undefined;
  shape?: PhotoShape;
}

export function PhotoField({ saved, shape }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ name: string; photo: string | null }>();
  const name = useWatch({ control, name: 'name' });
  const { value, onChange } = useBoundField({ control, name: 'photo' });
  const { pick, problem } = usePhotoPicker(saved?.id, onChange, shape);
  const kept = usePhoto(saved);
  const source = value === KEPT_PHOTO ? kept : value ? { uri: value } : undefined;
  // A photo that this device has not downloaded can still be removed.
  const hasSavedPhoto = Boolean(kept ?? saved?.photoKey);
  const hasPhoto = value === KEPT_PHOTO ? hasSavedPhoto : value !== null;

  return (
    <FieldFrame
      hideLabel={shape !== 'logo'}
      label={t(shape === 'logo' ? 'settings.profile.logo' : 'catalog.photo.label')}
      error={problem && t(`catalog.photo.${problem}`)}
    >
      <View className="flex-row items-center gap-3">
        {shape === 'logo' && source ? (
          <Logo uri={source.uri} width={64} />
        ) : (
          <Thumbnail name={name} icon="image-outline" source={source} size={72} />
        )}
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Button
            variant="tinted"
            size="small"
            label={t('catalog.photo.choose')}
            onPress={() => pick('library')}
          />
          <IconButton
            variant="tinted"
            icon="camera-outline"
            label={t('catalog.photo.take')}
            onPress={() => pick('camera')}
          />
          {hasPhoto && (
            <IconButton
              variant="dangerTinted"
              icon="trash-outline"
              label={t('catalog.photo.remove')}
              onPress={() => onChange(hasSavedPhoto ? null : KEPT_PHOTO)}
            />
          )}
        </View>
      </View>
      {problem === 'noCamera' && <OpenSettingsButton />}
    </FieldFrame>
  );
}

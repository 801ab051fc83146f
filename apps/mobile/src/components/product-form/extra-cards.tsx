import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/form';
import { Card, Folded, Icon, ListRow, RowGroup, SwitchRow } from '@/components/ui';
import { useProductListings, type ProductListing } from '@/stores/records';
import { ChoicesCard } from './choices-card';
import { useDraftForm } from './draft';
import { newPack, PacksCard } from './packs-card';

const DIRTY = { shouldDirty: true };

const EXTRAS = {
  packs: { icon: 'cube-outline', tone: 'primary' },
  choices: { icon: 'options-outline', tone: 'accent' },
  till: { icon: 'star-outline', tone: 'warn' },
} as const;
type Extra = keyof typeof EXTRAS;

const usesExtras = ({ packs, choices, favourite, openPrice }: ProductListing): boolean =>
  packs.length > 0 || choices.length > 0 || favourite || openPrice;

function TillCard(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useDraftForm();
  const openPrice = useWatch({ control, name: 'openPrice' });

  function setOpenPrice(isOpen: boolean): void {
    setValue('openPrice', isOpen, DIRTY);
    if (getValues('price')) return;
    setValue('price', isOpen ? 0 : null);
    clearErrors('price');
  }

  return (
    <Card icon={EXTRAS.till.icon} iconTone={EXTRAS.till.tone} title={t('catalog.till.title')}>
      <SwitchField
        control={control}
        name="favourite"
        label={t('catalog.till.favourite')}
        hint={t('catalog.till.favouriteHint')}
      />
      <SwitchRow
        label={t('catalog.till.openPrice')}
        hint={t('catalog.till.openPriceHint')}
        value={openPrice}
        onChange={setOpenPrice}
      />
    </Card>
  );
}

/** What few products need. Each is a row until it is used, and in a shop that uses none, all are one. */
export function ExtraCards({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const [packs, choices, sellable, favourite, openPrice] = useWatch({
    control,
    name: ['packs', 'choices', 'sellable', 'favourite', 'openPrice'],
  });
  const isInUse = useProductListings().some(usesExtras);
  const [unfolded, setUnfolded] = useState<Extra[]>(favourite || openPrice ? ['till'] : []);
  const shows = {
    packs: packs.length > 0,
    choices: choices.length > 0 || (sellable && unfolded.includes('choices')),
    till: sellable && unfolded.includes('till'),
  };
  const offered = (['packs', 'choices', 'till'] as const).filter(
    (extra) => !shows[extra] && (sellable || extra === 'packs'),
  );

  function unfold(extra: Extra): void {
    if (extra === 'packs') setValue('packs', [newPack()], DIRTY);
    else setUnfolded([...unfolded, extra]);
  }

  return (
    <>
      {shows.packs && <PacksCard id={id} />}
      {shows.choices && <ChoicesCard id={id} />}
      {shows.till && <TillCard />}
      {offered.length > 0 && (
        <Folded hideTitleWhenOpen title={t('catalog.form.extras')} isForcedOpen={isInUse}>
          <RowGroup>
            {offered.map((extra) => (
              <ListRow
                key={extra}
                {...EXTRAS[extra]}
                title={t(`catalog.${extra}.title`)}
                subtitle={t(`catalog.${extra}.subtitle`)}
                trailing={<Icon name="add" color="primary-ink" />}
                onPress={() => unfold(extra)}
              />
            ))}
          </RowGroup>
        </Folded>
      )}
    </>
  );
}

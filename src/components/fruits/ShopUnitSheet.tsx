import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { formatPriceInput, REGION_CURRENCY_CODES } from '@/domain/currencies';
import { UNIT_LABELS, type Fruit } from '@/domain/fruit';
import type { Units } from '@/domain/platter';
import { MAX_UNIT_WEIGHT_G } from '@/domain/schemas/fields';
import { createShopUnitFormSchema } from '@/domain/schemas/shopUnitForm';
import { formatWeightAmount, formatWeightInput, WEIGHT_UNITS_BY_SYSTEM, type WeightUnit } from '@/domain/weights';
import { useFormatters } from '@/hooks/runtime';
import { useSettings } from '@/hooks/settings';
import { useResetShopUnit, useSaveShopUnit, useShopUnits } from '@/hooks/shopUnits';
import { useServices } from '@/services/ServicesContext';

import { Button, ButtonRow } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';

const EXAMPLE_PRICE_MINOR = 249;

type Props = { fruit: Fruit; units: Units; onClose: () => void };

export function ShopUnitSheet({ fruit, units, onClose }: Props): ReactNode {
  const { locale } = useServices();
  const { region } = useSettings();
  const { formatNumber, formatWeight } = useFormatters();
  const saveShopUnit = useSaveShopUnit();
  const resetShopUnit = useResetShopUnit();
  const canReset = useShopUnits().some(({ fruitId }) => fruitId === fruit.id);

  const currencyCode = fruit.price?.currencyCode ?? locale.currencyCode ?? REGION_CURRENCY_CODES[region];
  const { text: weightText, weightUnit } = formatWeightInput(fruit.unitWeightG, units);
  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: {
      unitLabel: fruit.unitLabel,
      weightText,
      weightUnit,
      priceText: fruit.price ? formatPriceInput(fruit.price) : '',
    },
    resolver: zodResolver(createShopUnitFormSchema(currencyCode)),
  });
  const { field: unitLabelField } = useController({ control, name: 'unitLabel' });
  const { field: weightUnitField } = useController({ control, name: 'weightUnit', rules: { deps: 'weightText' } });
  const submitForm = handleSubmit((shopUnit) => saveShopUnit({ ...shopUnit, fruitId: fruit.id }, onClose));
  const perUnit = t(`unitLabels.${unitLabelField.value}.per`);

  /** Converts the fruit's current weight. A number that the user typed is meant for the new unit and stays. */
  function changeWeightUnit(newWeightUnit: WeightUnit): void {
    if (getValues('weightText') === formatWeightAmount(fruit.unitWeightG, weightUnitField.value)) {
      setValue('weightText', formatWeightAmount(fruit.unitWeightG, newWeightUnit));
    }
    weightUnitField.onChange(newWeightUnit);
  }

  return (
    <FormSheet
      control={control}
      title={fruit.name}
      subtitle={t('shopUnit.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          {canReset && (
            <Button
              isInRow
              variant="secondary"
              label={t('shopUnit.reset')}
              onPress={() => resetShopUnit(fruit.id, onClose)}
            />
          )}
          <Button isInRow label={t('common.save')} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <ChipGroup
        label={t('shopUnit.soldAs')}
        options={UNIT_LABELS}
        isFullWidth
        value={unitLabelField.value}
        getLabel={(option) => t(`unitLabels.${option}.name`)}
        onChange={unitLabelField.onChange}
      />
      <FormField
        control={control}
        name="weightText"
        label={t('shopUnit.weight', { perUnit })}
        invalidText={
          weightUnitField.value === 'g'
            ? t('shopUnit.invalidGrams', { max: formatNumber(MAX_UNIT_WEIGHT_G) })
            : t('shopUnit.invalidWeight', { max: formatWeight(MAX_UNIT_WEIGHT_G, units) })
        }
        inputMode="decimal"
        selectTextOnFocus
        trailing={
          <ChipGroup
            label={t('units.title')}
            options={WEIGHT_UNITS_BY_SYSTEM[units]}
            value={weightUnitField.value}
            getLabel={(option) => option}
            onChange={changeWeightUnit}
          />
        }
      />
      <FormField
        control={control}
        name="priceText"
        label={t('shopUnit.price', { perUnit, currencyCode })}
        placeholder={t('shopUnit.optional')}
        invalidText={t('shopUnit.invalidPrice', {
          example: formatPriceInput({ amountMinor: EXAMPLE_PRICE_MINOR, currencyCode }),
        })}
        inputMode="decimal"
        selectTextOnFocus
      />
    </FormSheet>
  );
}

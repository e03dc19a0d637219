import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { currencyNames } from '../../locales/en/currencyNames';
import { getCurrencyLabel } from '../../utils/formatters';
import { getPricePerM2 } from '../../utils/price';
import { getLocalDate } from '../../utils/priceReminder';
import { Field, ListGroup, ListRow, SelectField } from '../ui';
import { PriceDateField } from './PriceDateField';
import { SpecField } from './SpecField';
import type { StepProps } from './stepProps';

const PRICE_SCOPES = ['kit', 'assembled', 'turnkey'] as const;
const CURRENCIES = Object.keys(currencyNames) as (keyof typeof currencyNames)[];

export function PriceStep({ draft }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { specs, editSpecs } = draft;
  const { price, currency, areaM2 } = specs;
  const currencyOptions = CURRENCIES.map((code) => ({
    value: code,
    label: `${getCurrencyLabel(code)} · ${t(`currencyNames.${code}`)}`,
  }));

  function getPriceHint(): string | undefined {
    if (!price || !currency || !areaM2) return undefined;
    return t('editor.price.preview', {
      price: formatPrice(price, currency),
      pricePerM2: formatPrice(getPricePerM2({ price, areaM2 }), currency),
    });
  }

  return (
    <>
      <SelectField<string>
        label={t('editor.fields.currency')}
        options={[{ value: '', label: t('editor.price.chooseCurrency') }, ...currencyOptions]}
        value={currency ?? ''}
        onChange={(code) => editSpecs({ currency: code || null })}
      />
      <SpecField
        draft={draft}
        name="price"
        suffix={currency ? getCurrencyLabel(currency) : undefined}
        hint={getPriceHint()}
        onChange={(value) => editSpecs({ price: value, priceDate: getLocalDate() })}
      />
      <Field label={t('editor.fields.priceScope')}>
        <ListGroup>
          {PRICE_SCOPES.map((priceScope) => (
            <ListRow
              key={priceScope}
              title={t(`catalog.priceScopes.${priceScope}`)}
              subtitle={t(`modelDetail.priceScopeDescriptions.${priceScope}`)}
              isSelected={priceScope === specs.priceScope}
              onPress={() => editSpecs({ priceScope })}
            />
          ))}
        </ListGroup>
      </Field>
      <PriceDateField value={specs.priceDate} onChange={(priceDate) => editSpecs({ priceDate })} />
    </>
  );
}

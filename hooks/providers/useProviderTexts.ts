import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { OfferSummary, OfferUnit, ProviderSummary } from '@/lib/providers/types';

type AvailabilityReport = Pick<ProviderSummary, 'availability' | 'availableFrom'>;

interface ProviderTexts {
  /** "97 € am Tag" */
  getUnitAmountText: (cents: number, unit: OfferUnit) => string;
  /** "97 € am Tag" or "Kostenlos" */
  getPriceText: (offer: Pick<OfferSummary, 'priceCents' | 'unit'>) => string;
  /** "1,8 km" */
  getDistanceText: (distanceMeters: number) => string;
  /** The distance, or the city if the distance is unknown. */
  getLocationText: (provider: Pick<ProviderSummary, 'distanceMeters' | 'city'>) => string;
  /** "Plätze frei" or "Ab 1. März" */
  getAvailabilityText: (report: AvailabilityReport) => string;
}

export function useProviderTexts(): ProviderTexts {
  const { t } = useTranslation();
  const { formatEuro, formatNumber, formatDate } = useFormat();
  const getUnitAmountText = (cents: number, unit: OfferUnit) =>
    t(`providers.unitAmounts.${unit}`, { amount: formatEuro(cents) });
  // A distance between postcode centroids says nothing below a kilometre.
  const getDistanceText = (distanceMeters: number) =>
    distanceMeters < 1000
      ? t('providers.nearby')
      : `${formatNumber(Math.round(distanceMeters / 100) / 10)}\u00a0km`;
  return {
    getUnitAmountText,
    getPriceText: ({ priceCents, unit }) =>
      priceCents === null ? t('providers.free') : getUnitAmountText(priceCents, unit),
    getDistanceText,
    getLocationText: ({ distanceMeters, city }) =>
      distanceMeters === null ? city : getDistanceText(distanceMeters),
    getAvailabilityText: ({ availability, availableFrom }) =>
      t(`providers.availability.${availability}`, {
        date: availableFrom && formatDate(availableFrom, 'dayMonth'),
      }),
  };
}

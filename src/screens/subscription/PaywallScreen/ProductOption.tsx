import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/src/components/selection/OptionCard';
import { AppText } from '@/src/components/text/AppText';
import { BILLING_PERIODS } from '@/src/features/subscription/products';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Product } from '@/src/services/billing';

interface ProductOptionProps {
  product: Product;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProductOption({ product, ...optionProps }: ProductOptionProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useScreenLayout();
  const period = BILLING_PERIODS[product.productId];
  const price = t(`subscription.price.${period}`, { price: product.localizedPrice });

  return isLargeText ? (
    <OptionCard title={product.title} subtitle={price} {...optionProps} />
  ) : (
    <OptionCard
      title={product.title}
      right={<AppText variant="bodyStrong">{price}</AppText>}
      {...optionProps}
    />
  );
}

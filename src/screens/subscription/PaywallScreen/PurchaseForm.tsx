import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { Notice } from '@/src/components/feedback/Notice';
import { RadioGroup } from '@/src/components/selection/RadioGroup';
import { AppText } from '@/src/components/text/AppText';
import { BILLING_PERIODS } from '@/src/features/subscription/products';
import { useStoreState } from '@/src/hooks/useStores';
import type { Product } from '@/src/services/billing';

import { AccountLink, LegalLinks } from './PaywallLinks';
import { useStyles } from './PaywallScreen-styles';
import { PricesLoading, PricesUnavailable } from './PricePlaceholders';
import { ProductOption } from './ProductOption';
import { useProducts } from './useProducts';

export function PurchaseForm(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, products, reloadProducts } = useProducts();
  const { activeOperation, purchaseProduct, restorePurchases } = useStoreState(
    'subscription',
    (state) => state,
  );
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [notice, setNotice] = useState<string | null>(null);
  const selectedProduct = products.at(selectedIndex);

  async function purchaseSubscription({ productId }: Product): Promise<void> {
    setNotice(null);
    const outcome = await purchaseProduct(productId);
    if (outcome && outcome !== 'purchased') setNotice(t(`subscription.purchaseOutcome.${outcome}`));
  }

  async function restoreSubscription(): Promise<void> {
    setNotice(null);
    const outcome = await restorePurchases();
    if (outcome && outcome !== 'restored') setNotice(t(`subscription.restoreOutcome.${outcome}`));
  }

  return (
    <>
      {status === 'loading' && <PricesLoading />}
      {status === 'unavailable' && <PricesUnavailable />}
      {status === 'loaded' && (
        <RadioGroup label={t('subscription.options')}>
          {products.map((product, index) => (
            <ProductOption
              key={product.productId}
              product={product}
              selected={index === selectedIndex}
              disabled={activeOperation !== null}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </RadioGroup>
      )}
      <View style={styles.actions}>
        {notice !== null && <Notice icon="information-circle" message={notice} />}
        {status === 'unavailable' && (
          <Button label={t('subscription.retry')} icon="refresh" onPress={reloadProducts} />
        )}
        {selectedProduct && (
          <Button
            label={t('subscription.subscribe')}
            loading={activeOperation === 'purchase'}
            disabled={activeOperation === 'restore'}
            onPress={() => purchaseSubscription(selectedProduct)}
          />
        )}
        <Button
          label={t('subscription.restore')}
          variant="secondary"
          loading={activeOperation === 'restore'}
          disabled={activeOperation === 'purchase'}
          onPress={restoreSubscription}
        />
        <View>
          {selectedProduct && (
            <AppText variant="caption" align="center">
              {t(`subscription.renewal.${BILLING_PERIODS[selectedProduct.productId]}`, {
                price: selectedProduct.localizedPrice,
              })}
            </AppText>
          )}
          <AccountLink />
          <LegalLinks />
        </View>
      </View>
    </>
  );
}

import { useEffect, useState } from 'react';

import { useServices, useStoreState } from '@/src/hooks/useStores';
import type { Product } from '@/src/services/billing';

interface ProductsQuery {
  status: 'loading' | 'loaded' | 'unavailable';
  /** Empty unless `status` is `loaded`. */
  products: Product[];
  reloadProducts: () => void;
}

export function useProducts(): ProductsQuery {
  const { billing } = useServices();
  const logError = useStoreState('diagnostics', (state) => state.logError);
  const [status, setStatus] = useState<ProductsQuery['status']>('loading');
  const [products, setProducts] = useState<Product[]>([]);

  useEffect(() => {
    async function loadProducts(): Promise<void> {
      try {
        setProducts(await billing.getProducts());
        setStatus('loaded');
      } catch (error) {
        logError('getProducts', error);
        setStatus('unavailable');
      }
    }

    if (status === 'loading') void loadProducts();
  }, [billing, logError, status]);

  return { status, products, reloadProducts: () => setStatus('loading') };
}

import { useCallback, useEffect, useState } from 'react';
import { useAction } from '../../../components/hooks/useAction';
import type { Billing, Product } from '../../../services/billing';

/** `products` is null until the store has answered. */
export function useProducts(billing: Billing) {
  const [products, setProducts] = useState<Product[] | null>(null);
  const { run, error } = useAction();
  const loadProducts = useCallback(() => {
    run(async () => setProducts(await billing.getProducts()));
  }, [billing, run]);
  useEffect(loadProducts, [loadProducts]);

  return {
    products,
    hasFailed: error !== null || products?.length === 0,
    loadProducts,
  };
}

import { View } from 'react-native';
import { MONTHS_PER_YEAR } from '../../../account/pricing';
import { Pill } from '../../../components/Pill';
import { RadioMark } from '../../../components/RadioMark';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import type { Product } from '../../../services/billing';
import { formatPrice } from '../../format';

interface ProductOptionProps {
  product: Product;
  badge: string | null;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductOption({
  product,
  badge,
  isSelected,
  onSelect,
}: ProductOptionProps) {
  const { productId, price, currencyCode } = product;
  const borderClass = isSelected ? 'border-accent' : 'border-border';
  return (
    <View
      className={`overflow-hidden rounded-2xl border-2 bg-card ${borderClass}`}
    >
      <Row
        role="radio"
        aria-checked={isSelected}
        label={t(`plans.name.${productId}`)}
        description={t(`plans.price.${productId}`, {
          price: formatPrice(price, currencyCode),
          monthlyPrice: formatPrice(price / MONTHS_PER_YEAR, currencyCode),
        })}
        leading={<RadioMark isSelected={isSelected} />}
        status={badge !== null && <Pill label={badge} tone="success" />}
        onPress={onSelect}
      />
    </View>
  );
}

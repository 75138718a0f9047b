import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

export function OfflineBanner() {
  const isOnline = useStore(useCore().services.device.isOnline);
  return isOnline ? null : (
    <Banner kind="warning" glyph={WifiOff} message={t('account.offline')} />
  );
}

import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

/** What to do once the keyboard works. */
export function NextStepSection() {
  const navigation = useNavigation();
  const canUseAi = useStore(
    useCore().account.state,
    ({ account }) =>
      account !== null && account.verified && account.plan !== 'free',
  );
  const openAccount = {
    label: t('setup.openAccount'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Account' }),
  };
  return (
    <Banner
      kind="info"
      glyph={Sparkles}
      message={t(canUseAi ? 'setup.translationTip' : 'setup.accountTip')}
      action={canUseAi ? undefined : openAccount}
    />
  );
}

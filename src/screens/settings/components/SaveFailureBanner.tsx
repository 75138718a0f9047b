import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

/** Sits below a screen's scrolling content, so that it is seen wherever the change was made. */
export function SaveFailureBanner() {
  const { settings, languagePair } = useCore();
  const haveSettingsFailed = useStore(settings.hasWriteFailed);
  const hasLanguagePairFailed = useStore(languagePair.hasWriteFailed);

  function retryWrites() {
    settings.update({});
    languagePair.update({});
  }

  if (!haveSettingsFailed && !hasLanguagePairFailed) {
    return null;
  }
  return (
    <View className="px-4 py-2">
      <Banner
        kind="error"
        message={t('settings.writeFailed')}
        action={{ label: t('common.retry'), onPress: retryWrites }}
      />
    </View>
  );
}

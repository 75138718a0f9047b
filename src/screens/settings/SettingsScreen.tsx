import { TabScreen } from '../../components/Screen';
import { t } from '../../i18n';
import { SaveFailureBanner } from './components/SaveFailureBanner';
import { AboutSection } from './sections/AboutSection';
import { AppearanceSection } from './sections/AppearanceSection';
import { DataSection } from './sections/DataSection';
import { FeedbackSection } from './sections/FeedbackSection';
import { TranslationSection } from './sections/TranslationSection';
import { TypingSection } from './sections/TypingSection';

export function SettingsScreen() {
  return (
    <>
      <TabScreen title={t('tab.settings')}>
        <AppearanceSection />
        <FeedbackSection />
        <TypingSection />
        <TranslationSection />
        <DataSection />
        <AboutSection />
      </TabScreen>
      <SaveFailureBanner />
    </>
  );
}

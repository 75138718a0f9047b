import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { FORMALITIES } from '../../../ai/preferences';
import {
  chooseLanguage,
  type LanguageSide,
  listLanguages,
} from '../../../ai/translate/languages';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createTextBuffer } from '../../../editor/text-buffer';
import { t } from '../../../i18n';
import {
  getLanguageName,
  NATIVE_NAMES,
} from '../../../languages/language-table';
import type { LanguagePair } from '../../../settings/language-pair';
import { BufferView } from '../../buffer/BufferView';
import { useKeyboard } from '../../keyboard-context';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { useBufferFocus } from '../ai/use-buffer-focus';
import { FittedRow } from '../shared/FittedRow';
import { PanelCard } from '../shared/PanelCard';
import { LanguageOption } from './LanguageOption';

const MIN_FOUR_COLUMN_WIDTH = 600;
const FORMALITY_ROW_WIDTH = 340;

function FormalityControl() {
  const { preferences } = useAi();
  const formality = useStore(preferences, state => state.formality);
  return (
    <FittedRow minWidth={FORMALITY_ROW_WIDTH} className="gap-2 pl-1">
      <AppText size="caption" tone="mutedText" aria-hidden>
        {t('translate.formality')}
      </AppText>
      <SegmentedControl
        className="flex-1"
        surface="keyboard"
        label={t('translate.formality')}
        options={FORMALITIES.map(value => ({
          value,
          label: t(`formality.${value}`),
        }))}
        value={formality}
        onChange={value => preferences.update({ formality: value })}
      />
    </FittedRow>
  );
}

interface LanguagePickerProps {
  side: LanguageSide;
}

export function LanguagePicker({ side }: LanguagePickerProps) {
  const { core, activePanel } = useKeyboard();
  const { reply } = useAi();
  const { width, isCompact } = useKeyboardMetrics();
  const pair = useStore(core.languagePair);
  const isAwaitingLanguage = useStore(reply.isAwaitingLanguage);
  const [search] = useState(() =>
    createTextBuffer({ kind: 'search', onSubmit: selectFirstMatch }),
  );
  const isSearching = useBufferFocus(search);
  const query = useStore(search.state, state => state.text);
  const languages = useMemo(
    () => listLanguages(pair, side, query),
    [pair, side, query],
  );
  const columnClass = width >= MIN_FOUR_COLUMN_WIDTH ? 'w-1/4' : 'w-1/2';
  const searchHeightClass = isCompact ? 'h-14' : 'h-[104px]';
  const canDetect = side === 'theirLang' && query === '' && !isAwaitingLanguage;

  useEffect(() => reply.stopAwaitingLanguage, [reply]);

  function applyChoice(changes: Partial<LanguagePair>) {
    core.languagePair.update(changes);
    if (reply.isAwaitingLanguage.getState()) {
      reply.translate();
    }
    activePanel.setState(null);
  }

  function selectFirstMatch() {
    const { text } = search.state.getState();
    const currentPair = core.languagePair.getState();
    const [language] = listLanguages(currentPair, side, text);
    if (language !== undefined && text.trim() !== '') {
      applyChoice(chooseLanguage(currentPair, side, language));
    }
  }

  return (
    <View className={`gap-2 px-2 pb-2 ${isSearching ? 'shrink' : 'flex-1'}`}>
      <View className="flex-row items-center gap-2">
        <IconButton
          size="compact"
          glyph={ArrowLeft}
          label={t('translate.back')}
          onPress={() => activePanel.setState(null)}
        />
        <AppText role="heading" size="label" weight="semibold">
          {t(isAwaitingLanguage ? 'translate.pickTarget' : `translate.${side}`)}
        </AppText>
        <BufferView
          buffer={search}
          label={t('translate.search')}
          placeholder={t('translate.searchPlaceholder')}
          className="flex-1"
        />
      </View>
      <PanelCard
        className={isSearching ? `shrink ${searchHeightClass}` : 'flex-1'}
      >
        <ScrollView
          key={query}
          role="radiogroup"
          aria-label={t(`translate.${side}`)}
          keyboardShouldPersistTaps="always"
          persistentScrollbar
          contentContainerClassName="flex-row flex-wrap p-1"
        >
          {canDetect && (
            <LanguageOption
              name={t('translate.detect')}
              detail={t('translate.detectDetail')}
              isSelected={pair.theirLang === 'auto'}
              onPress={() => applyChoice({ theirLang: 'auto' })}
              className={columnClass}
            />
          )}
          {languages.map(language => (
            <LanguageOption
              key={language}
              name={getLanguageName(language)}
              detail={NATIVE_NAMES[language]}
              isSelected={language === pair[side]}
              onPress={() => applyChoice(chooseLanguage(pair, side, language))}
              className={columnClass}
            />
          ))}
          {languages.length === 0 && (
            <AppText size="label" tone="mutedText" className="p-3">
              {t('translate.noMatches')}
            </AppText>
          )}
        </ScrollView>
      </PanelCard>
      {side === 'theirLang' && !isSearching && <FormalityControl />}
    </View>
  );
}

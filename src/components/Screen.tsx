import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Margins and maximum width of a screen's scrolling content. */
export const CONTENT_CLASS = 'w-full max-w-2xl self-center px-4 pb-6';

interface ScreenScrollProps {
  children: ReactNode;
}

export function ScreenScroll({ children }: ScreenScrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${CONTENT_CLASS} gap-4 pt-2`}
    >
      {children}
    </ScrollView>
  );
}

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Shown above the title. */
  emblem?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen with a large title. The tab bar takes the bottom inset. */
export function TabScreen({
  title,
  subtitle,
  emblem,
  children,
}: TabScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <ScreenScroll>
        <View className="gap-1 pt-3">
          {emblem}
          <AppText
            role="heading"
            size="display"
            weight="bold"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText tone="mutedText">{subtitle}</AppText>
          )}
        </View>
        {children}
      </ScreenScroll>
    </View>
  );
}

interface StackScreenProps {
  title: string;
  /** A `ScreenScroll` or a list. */
  children: ReactNode;
}

/** A screen with a fixed title and a back button. */
export function StackScreen({ title, children }: StackScreenProps) {
  const navigation = useNavigation();
  return (
    <SafeArea>
      <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-4">
        <IconButton
          glyph={ArrowLeft}
          tone="text"
          label={t('companion.back')}
          onPress={() => navigation.goBack()}
        />
        <AppText
          role="heading"
          size="title"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {title}
        </AppText>
      </View>
      <View className="flex-1">{children}</View>
    </SafeArea>
  );
}

interface SafeAreaProps {
  children: ReactNode;
}

/** Fills its parent and keeps `children` clear of the system bars and cutouts. */
export function SafeArea({ children }: SafeAreaProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {children}
    </View>
  );
}

import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { Pressable, View } from 'react-native';
import { type Glyph, Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import type { GridRow, SectionId } from './grid-rows';

const GLYPHS: Record<SectionId, Glyph> = {
  recent: Clock,
  smileys: Smile,
  people: Hand,
  nature: PawPrint,
  food: Coffee,
  travel: Car,
  activities: Volleyball,
  objects: Lightbulb,
  symbols: Shapes,
  flags: Flag,
};

interface CategoryTabsProps {
  titleRows: readonly GridRow[];
  activeSectionId: SectionId | undefined;
  onSelect: (titleRow: GridRow) => void;
  className: string;
}

export function CategoryTabs({
  titleRows,
  activeSectionId,
  onSelect,
  className,
}: CategoryTabsProps) {
  return (
    <View role="tablist" className={`flex-row ${className}`}>
      {titleRows.map(row => {
        const isActive = row.sectionId === activeSectionId;
        return (
          <Pressable
            key={row.sectionId}
            role="tab"
            aria-label={t(`emoji.category.${row.sectionId}`)}
            aria-selected={isActive}
            onPress={() => onSelect(row)}
            className="flex-1 items-center justify-center active:opacity-60"
          >
            <Icon
              glyph={GLYPHS[row.sectionId]}
              size={19}
              tone={isActive ? 'accent' : 'mutedText'}
            />
            {isActive && (
              <View className="absolute -bottom-px h-0.5 w-6 rounded-full bg-accent" />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

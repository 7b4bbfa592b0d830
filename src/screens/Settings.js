import { ScrollView } from 'react-native';
import { CategoriesCard } from '../components/settings/CategoriesCard';
import { ChoiceCard } from '../components/settings/ChoiceCard';
import { DataCard } from '../components/settings/DataCard';
import { RemindersCard } from '../components/settings/RemindersCard';
import { ScreenFrame } from '../components/shell/ScreenFrame';
import { TitleBar } from '../components/shell/TitleBar';
import { useScrollPadding } from '../hooks/useScrollPadding';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../rules/settings';

export function Settings() {
  const padding = useScrollPadding();
  return (
    <ScreenFrame>
      <TitleBar />
      <ScrollView contentContainerStyle={padding}>
        <RemindersCard />
        <ChoiceCard setting="language" icon="translate" choices={LANGUAGE_CHOICES} />
        <ChoiceCard setting="theme" icon="palette-outline" choices={THEME_CHOICES} />
        <CategoriesCard />
        <DataCard />
      </ScrollView>
    </ScreenFrame>
  );
}

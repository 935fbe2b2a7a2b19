import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { settingsStrings } from '../../../constants/strings/settings';
import { palettes } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import { type Settings, STRICTNESS_LEVELS, WRITING_HANDS } from '../../../types/settings';
import { CardSection } from '../../ui/CardSection';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { ButtonRow } from './ButtonRow';
import { ChoiceRow } from './ChoiceRow';
import { ResetDialog } from './ResetDialog';
import { SwitchRow } from './SwitchRow';

interface SectionProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function SettingsPanel(): ReactElement {
  const { playHaptic } = useAppContext();
  const settings = useAppStore((state) => state.settings);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);

  function changeSettings(changes: Partial<Settings>): void {
    playHaptic('select');
    updateSettings(changes);
  }

  return (
    <>
      <ScrollColumn>
        <GradingSection settings={settings} onChange={changeSettings} />
        <UsabilitySection settings={settings} onChange={changeSettings} />
        <AdultSection onPressReset={() => setIsResetDialogOpen(true)} />
      </ScrollColumn>
      {isResetDialogOpen && <ResetDialog onClose={() => setIsResetDialogOpen(false)} />}
    </>
  );
}

function GradingSection({ settings, onChange }: SectionProps): ReactElement {
  return (
    <CardSection
      title={settingsStrings.sections.grading}
      footnote={settingsStrings.gradingFootnote}
    >
      <ChoiceRow
        icon="speedometer-outline"
        palette={palettes.purple}
        label={settingsStrings.strictness}
        description={settingsStrings.strictnessDescriptions[settings.strictness]}
        values={STRICTNESS_LEVELS}
        valueLabels={settingsStrings.strictnessLevels}
        selectedValue={settings.strictness}
        onSelect={(strictness) => onChange({ strictness })}
      />
      <SwitchRow
        icon="brush-outline"
        palette={palettes.teal}
        label={settingsStrings.endingCheck}
        description={settingsStrings.endingCheckDescription}
        isOn={settings.endingCheck}
        onChange={(endingCheck) => onChange({ endingCheck })}
      />
      <SwitchRow
        icon="scan-outline"
        palette={palettes.blue}
        label={settingsStrings.overshootCheck}
        description={settingsStrings.overshootCheckDescription}
        isOn={settings.overshootCheck}
        onChange={(overshootCheck) => onChange({ overshootCheck })}
      />
    </CardSection>
  );
}

function UsabilitySection({ settings, onChange }: SectionProps): ReactElement {
  return (
    <CardSection title={settingsStrings.sections.usability}>
      <ChoiceRow
        icon={`hand-${settings.hand}-outline`}
        palette={palettes.amber}
        label={settingsStrings.hand}
        description={settingsStrings.handDescription}
        values={WRITING_HANDS}
        valueLabels={settingsStrings.hands}
        selectedValue={settings.hand}
        onSelect={(hand) => onChange({ hand })}
      />
      <ButtonRow
        icon="help-circle-outline"
        palette={palettes.teal}
        label={settingsStrings.howToWrite}
        onPress={() => router.navigate('/how-to-write')}
      />
    </CardSection>
  );
}

function AdultSection({ onPressReset }: { onPressReset: () => void }): ReactElement {
  return (
    <CardSection title={settingsStrings.sections.adults}>
      <ButtonRow
        icon="stats-chart-outline"
        palette={palettes.blue}
        label={settingsStrings.report}
        onPress={() => router.navigate('/report')}
      />
      <ButtonRow
        icon="information-circle-outline"
        palette={palettes.purple}
        label={settingsStrings.about}
        onPress={() => router.navigate('/about')}
      />
      <ButtonRow
        icon="trash-outline"
        palette={palettes.fail}
        label={settingsStrings.reset}
        isDestructive
        onPress={onPressReset}
      />
    </CardSection>
  );
}

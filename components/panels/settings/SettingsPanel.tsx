import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { settingsStrings } from '../../../constants/strings';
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

function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { playHaptic } = useAppContext();
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (changes) => {
    playHaptic('select');
    updateSettings(changes);
  };
}

export function SettingsPanel(): ReactElement {
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);
  return (
    <>
      <ScrollColumn>
        <GradingSection />
        <UsabilitySection />
        <AdultSection onPressReset={() => setIsResetDialogOpen(true)} />
      </ScrollColumn>
      {isResetDialogOpen && <ResetDialog onClose={() => setIsResetDialogOpen(false)} />}
    </>
  );
}

function GradingSection(): ReactElement {
  const strictness = useAppStore((state) => state.settings.strictness);
  const endingCheck = useAppStore((state) => state.settings.endingCheck);
  const overshootCheck = useAppStore((state) => state.settings.overshootCheck);
  const changeSettings = useChangeSettings();
  return (
    <CardSection
      title={settingsStrings.sections.grading}
      footnote={settingsStrings.gradingFootnote}
    >
      <ChoiceRow
        icon="speedometer-outline"
        palette={palettes.purple}
        label={settingsStrings.strictness}
        description={settingsStrings.strictnessDescriptions[strictness]}
        values={STRICTNESS_LEVELS}
        valueLabels={settingsStrings.strictnessLevels}
        selectedValue={strictness}
        onSelect={(value) => changeSettings({ strictness: value })}
      />
      <SwitchRow
        icon="brush-outline"
        palette={palettes.teal}
        label={settingsStrings.endingCheck}
        description={settingsStrings.endingCheckDescription}
        isOn={endingCheck}
        onChange={(value) => changeSettings({ endingCheck: value })}
      />
      <SwitchRow
        icon="scan-outline"
        palette={palettes.blue}
        label={settingsStrings.overshootCheck}
        description={settingsStrings.overshootCheckDescription}
        isOn={overshootCheck}
        onChange={(value) => changeSettings({ overshootCheck: value })}
      />
    </CardSection>
  );
}

function UsabilitySection(): ReactElement {
  const hand = useAppStore((state) => state.settings.hand);
  const changeSettings = useChangeSettings();
  return (
    <CardSection title={settingsStrings.sections.usability}>
      <ChoiceRow
        icon={`hand-${hand}-outline`}
        palette={palettes.amber}
        label={settingsStrings.hand}
        description={settingsStrings.handDescription}
        values={WRITING_HANDS}
        valueLabels={settingsStrings.hands}
        selectedValue={hand}
        onSelect={(value) => changeSettings({ hand: value })}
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

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { aboutStrings } from '../../../constants/strings';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { StackScreen } from '../../ui/StackScreen';
import { LinkRedirect } from '../shell/LinkRedirect';
import { CardList } from './CardList';
import { findLicenceParagraphs } from './licenceCatalogue';

/** The full licence text of the work that the route parameter `name` selects. */
export function LicencePanel(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  const paragraphs = findLicenceParagraphs(name);
  if (!paragraphs) return <LinkRedirect />;

  return (
    <StackScreen title={aboutStrings.licence}>
      <CardList
        heading={name}
        items={paragraphs}
        renderItem={(paragraph) => (
          <AppText size="small" accessibilityLanguage="en" style={styles.paragraph}>
            {paragraph}
          </AppText>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.sm },
});

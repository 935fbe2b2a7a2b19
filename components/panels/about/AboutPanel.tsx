import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { aboutStrings, shellStrings } from '../../../constants/strings';
import { colors, palettes, spacing } from '../../../constants/theme';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { CardSection } from '../../ui/CardSection';
import { GlyphText } from '../../ui/GlyphText';
import { IconBadge } from '../../ui/IconBadge';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { StackScreen } from '../../ui/StackScreen';
import { CreditRow } from './CreditRow';
import { LIBRARIES } from './licenceCatalogue';
import { LinkRow } from './LinkRow';

export function AboutPanel(): ReactElement {
  return (
    <StackScreen title={aboutStrings.title}>
      <ScrollColumn>
        <AppIdentity />
        <PrivacySection />
        <CardSection title={aboutStrings.dataTitle}>
          {aboutStrings.dataCredits.map((credit) => (
            <CreditRow key={credit.name} {...credit} />
          ))}
          <View style={styles.paragraph}>
            <CaptionedLabel label={aboutStrings.proseTitle} layout="inline" />
            <AppText>{aboutStrings.proseDescription}</AppText>
          </View>
        </CardSection>
        <CardSection title={aboutStrings.artTitle}>
          {aboutStrings.artCredits.map((credit) => (
            <CreditRow key={credit.name} {...credit} />
          ))}
        </CardSection>
        <CardSection title={aboutStrings.softwareTitle}>
          <LinkRow
            accessibilityLabel={formatLabel(aboutStrings.libraries)}
            tag={aboutStrings.formatLibraryCount(LIBRARIES.length)}
            onPress={() => router.navigate('/libraries')}
          >
            <CaptionedLabel label={aboutStrings.libraries} layout="inline" />
          </LinkRow>
        </CardSection>
      </ScrollColumn>
    </StackScreen>
  );
}

function AppIdentity(): ReactElement {
  return (
    <View style={styles.identity}>
      <FlowerMark size={88} fillColor={palettes.brand.tint} />
      <GlyphText fontSize={34}>{shellStrings.appName}</GlyphText>
      <AppText isCentred>{aboutStrings.tagline}</AppText>
      <AppText size="small" color={colors.textMuted}>
        {aboutStrings.formatVersion(appConfig.expo.version)}
      </AppText>
    </View>
  );
}

function PrivacySection(): ReactElement {
  return (
    <CardSection title={aboutStrings.privacyTitle}>
      <View style={styles.paragraph}>
        <View style={styles.titleRow}>
          <IconBadge icon="shield-checkmark-outline" palette={palettes.pass} />
          <CaptionedLabel label={aboutStrings.noData} />
        </View>
        <AppText>{aboutStrings.noDataDescription}</AppText>
      </View>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  paragraph: { gap: spacing.sm, paddingVertical: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

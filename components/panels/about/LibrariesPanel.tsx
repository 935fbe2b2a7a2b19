import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { aboutStrings } from '../../../constants/strings';
import { colors } from '../../../constants/theme';
import { StackScreen } from '../../ui/StackScreen';
import { CardList } from './CardList';
import { CreditRow } from './CreditRow';
import { LIBRARIES } from './licenceCatalogue';

export function LibrariesPanel(): ReactElement {
  return (
    <StackScreen title={aboutStrings.libraries}>
      <CardList
        items={LIBRARIES}
        renderItem={({ name, licenceId }, index) => (
          <View style={index > 0 && styles.separator}>
            <CreditRow name={name} licenceName={licenceId} />
          </View>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
});

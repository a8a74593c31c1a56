import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { LIMITS } from '@/lib/constants/limits';
import { choosePreference, usePreferences } from '@/lib/stores/preferences';
import { SPACE } from '@/lib/theme/measures';

/** Room for the label, the lines and the help. */
const HEIGHT = 190;

export function PreparedByField(): ReactElement {
  const { t } = useTranslation();
  const preparedBy = usePreferences((preferences) => preferences.preparedBy);
  return (
    <View style={{ padding: SPACE.card, minHeight: HEIGHT * useWindowDimensions().fontScale }}>
      <Field
        multiline
        label={t('settings.preparedBy.title')}
        placeholder={t('settings.preparedBy.placeholder')}
        help={t('settings.preparedBy.help', { lines: LIMITS.preparedByLines })}
        maxLength={LIMITS.preparedByLength}
        autoCorrect={false}
        value={preparedBy}
        onChangeText={(text) => choosePreference({ preparedBy: text })}
      />
    </View>
  );
}

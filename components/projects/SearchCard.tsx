import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { fontOf } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, usePalette } from '@/lib/hooks/use-palette';
import { SPACE, TOUCH_TARGET } from '@/lib/theme/measures';

export function SearchCard({ value, onChange }: { value: string; onChange: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutedText } = usePalette();
  const [isFocused, setFocused] = useState(false);
  const { fontFamily, fontSize } = fontOf('input', value);
  return (
    <Card flush style={[styles.card, isFocused && styles.focused]}>
      <Icon name="magnify" ink="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={t('projects.search.label')}
        placeholder={t('projects.search.label')}
        placeholderTextColor={mutedText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {value !== '' && (
        <Touchable label={t('projects.search.clear')} onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" size={18} ink="mutedText" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.card },
  focused: { borderColor: palette.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));

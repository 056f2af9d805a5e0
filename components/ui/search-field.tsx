import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@shared/domain/limits';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, value, onChange, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      hideLabel
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.searchLength}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View className="-mr-1 pl-3">
          <Icon name="search" size={18} tone="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
    />
  );
}

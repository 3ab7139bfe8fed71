import Check from 'lucide-react-native/icons/check';
import { useTheme } from '../hooks/useTheme';
import { iconSize } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'label' | 'description'> {
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      trailing={isSelected ? <Check size={iconSize.md} color={colors.accent} /> : null}
      {...rowProps}
    />
  );
}

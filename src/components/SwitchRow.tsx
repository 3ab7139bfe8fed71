import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...rowProps}
    />
  );
}

import { router, type Href } from 'expo-router';
import { ListRow, type ListRowProps } from '../../components/ListRow';

export function LinkRow({
  href,
  ...rowProps
}: Pick<ListRowProps, 'icon' | 'label' | 'value'> & { href: Href }) {
  return <ListRow onPress={() => router.navigate(href)} {...rowProps} />;
}

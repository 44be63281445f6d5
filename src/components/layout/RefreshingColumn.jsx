import { RefreshControl } from 'react-native';
import { usePullToRefresh } from '@/hooks/sync/useSync';
import ScrollingColumn from './ScrollingColumn';

export default function RefreshingColumn(props) {
  return (
    <ScrollingColumn
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      {...props}
    />
  );
}

import { RefreshControl } from 'react-native';
import { usePullToRefresh } from '@/hooks/sync/useSync';
import ScrollingColumn from './ScrollingColumn';

export default function RefreshingColumn({ children }) {
  return (
    <ScrollingColumn
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
    >
      {children}
    </ScrollingColumn>
  );
}

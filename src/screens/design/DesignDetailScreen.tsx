import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { DesignDetailContent } from './DesignDetailContent';
import { DesignPlaceholder } from './DesignPlaceholder';
import { useDesign } from './useDesign';

export function DesignDetailScreen({ route }: ScreenProps<'DesignDetail'>) {
  const result = useDesign(route.params.designId);
  const { summary, query } = result;
  return (
    <Screen testID="design-screen-detail">
      {summary ? (
        <DesignDetailContent key={summary.id} design={summary} query={query} />
      ) : (
        <>
          <Header />
          <DesignPlaceholder result={result} />
        </>
      )}
    </Screen>
  );
}

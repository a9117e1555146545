import Timer from 'lucide-react-native/icons/timer';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useOpenSitting } from '../../hooks/useOpenSitting';
import { useProgress } from '../../hooks/useStudyData';
import { listExamResults } from '../../lib/exam/examResults';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { LinkRow } from '../ui/LinkRow';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { openExamList } from './examNavigation';
import { ResultRow } from './ResultRow';

const ROW_COUNT = 4;

/** The latest exam results. They come from the journal alone, so no exam file is loaded. */
export const ExamHistoryPanel = memo(function ExamHistoryPanel(): ReactElement {
    const sitting = useOpenSitting();
    const results = listExamResults(useProgress());
    return (
        <Panel title="Practice exams" style={layout.grow}>
            {results.length === 0 && (
                <Text tone="neutral">No results yet. An exam shows how you do on questions you have never seen.</Text>
            )}
            <View style={styles.rows}>
                {results.slice(0, ROW_COUNT).map((result) => (
                    <Fragment key={result.id}>
                        <Divider />
                        <ResultRow result={result} />
                    </Fragment>
                ))}
                <Divider />
                <LinkRow
                    icon={Timer}
                    tone="accent"
                    title={results.length === 0 && !sitting ? 'Take a practice exam' : 'All exams and results'}
                    detail={sitting ? `${sitting.formTitle} is in progress.` : undefined}
                    onPress={openExamList}
                />
            </View>
        </Panel>
    );
});

const styles = StyleSheet.create({
    // Rows bring their own padding.
    rows: { margin: -SPACE.lg, marginTop: 0 },
});

import type { ReactElement } from 'react';
import { openStudySession } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface CatchUpPanelProps {
    cardIds: readonly string[];
}

export function CatchUpPanel({ cardIds }: CatchUpPanelProps): ReactElement {
    return (
        <Panel title="Catch up">
            <Text tone="neutral">
                You do not have to clear everything today. Start with a shorter session that has no new cards.
            </Text>
            <Button
                variant="outlined"
                label={`Review the ${cardIds.length} most overdue`}
                onPress={() => openStudySession({ cardIds })}
            />
        </Panel>
    );
}

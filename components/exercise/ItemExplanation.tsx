import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getOptionOrder } from '../../lib/exam/displayOrder';
import { AcronymList } from '../question/AcronymList';
import { ExplainedChoices } from '../question/ExplainedChoices';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { ExplainedBlanks, ExplainedSelection, ExplainedSteps } from './ExplainedResponses';
import type { ItemViewProps } from './itemProps';

/** The user's answer to an item beside the correct one, with the reason for every part. */
export function ItemExplanation({ item, seed, response }: ItemViewProps): ReactElement {
    if (item.type === 'choice') {
        return (
            <ExplainedChoices question={item} selectedIndex={response[0]} optionOrder={getOptionOrder(item, seed)} />
        );
    }
    const props = { seed, response };
    return (
        <View style={layout.stack}>
            {item.type === 'select' && <ExplainedSelection item={item} {...props} />}
            {item.type === 'order' && <ExplainedSteps item={item} {...props} />}
            {(item.type === 'match' || item.type === 'table') && <ExplainedBlanks item={item} {...props} />}
            <Panel title="What to remember">
                <Text variant="reading">{item.explanation}</Text>
                <AcronymList glossaryIndexes={item.glossaryIndexes} />
                {item.source !== undefined && <Text variant="caption" tone="neutral">{`Source: ${item.source}`}</Text>}
            </Panel>
        </View>
    );
}

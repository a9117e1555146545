import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import type { BlankField, FieldGroup } from '../../lib/exam/blanks';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** The groups and fields that fit below the prompt in a phone's viewport. */
const INITIAL_GROUP_COUNT = 1;
const INITIAL_FIELD_COUNT = 2;

type RenderBlank = (blank: BlankField, groupTitle: string | undefined) => ReactElement;

interface FieldGroupsProps {
    groups: readonly FieldGroup[];
    renderBlank: RenderBlank;
}

/** The panels of a match or table item, the same before and after it is answered. */
export function FieldGroups({ groups, renderBlank }: FieldGroupsProps): ReactElement {
    const renderedGroups = useIncrementalList(groups, INITIAL_GROUP_COUNT);
    return (
        <View style={layout.stack}>
            {renderedGroups.map((group, groupIndex) => (
                <FieldPanel key={groupIndex} {...group} renderBlank={renderBlank} />
            ))}
        </View>
    );
}

interface FieldPanelProps extends FieldGroup {
    renderBlank: RenderBlank;
}

function FieldPanel({ title, fields, renderBlank }: FieldPanelProps): ReactElement {
    const renderedFields = useIncrementalList(fields, INITIAL_FIELD_COUNT);
    return (
        <Panel title={title}>
            {renderedFields.map((field, fieldIndex) => (
                <Fragment key={fieldIndex}>
                    {fieldIndex > 0 && <Divider />}
                    {field.kind === 'blank' ? (
                        renderBlank(field, title)
                    ) : (
                        <View accessible style={layout.spreadRow}>
                            <Text variant="label">{field.label}</Text>
                            <Text tone="neutral" style={layout.shrink}>
                                {field.text}
                            </Text>
                        </View>
                    )}
                </Fragment>
            ))}
        </Panel>
    );
}

import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const RULES = [
    {
        icon: Puzzle,
        title: 'Hands-on exercises come first',
        detail: 'They earn partial credit. A wrong answer costs no more than a blank one.',
    },
    {
        icon: Flag,
        title: 'Flag, skip and go back',
        detail: 'You can change any answer until you submit.',
    },
    {
        icon: EyeOff,
        title: 'No feedback until the end',
        detail: 'Then every answer is explained.',
    },
    {
        icon: Timer,
        title: 'The clock does not pause',
        detail: 'It keeps running if you leave. When the time is up, your answers are submitted.',
    },
];

export const ExamRules = memo(function ExamRules(): ReactElement {
    return (
        <RowGroup heading="How it works">
            {RULES.map((rule) => (
                <Row key={rule.title} {...rule} />
            ))}
        </RowGroup>
    );
});

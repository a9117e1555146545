import { fireEvent, render, screen } from '@testing-library/react-native';
import { BarChartPanel } from '../../components/charts/BarChartPanel';
import { ChartFrame } from '../../components/charts/ChartFrame';

test.each([
    ['no data', []],
    ['thirty zeros', Array(30).fill(0)],
    ['a single 1', [1]],
])('a bar chart with %s is drawn without NaN', async (_name, values) => {
    const bars = values.map((value, index) => ({ label: `Day ${index}`, value }));
    render(<BarChartPanel title="Reviews" summary="Summary" bars={bars} formatValue={String} />);
    const [frame] = screen.UNSAFE_getByType(ChartFrame).children;
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 320, height: 176 } } });

    await screen.findByLabelText('Bar chart: Reviews');
    expect(screen.queryAllByTestId('chart-bar')).toHaveLength(values.length);
    expect(screen.root.findAll((node) => Object.values(node.props).flat().some(Number.isNaN))).toHaveLength(0);
});

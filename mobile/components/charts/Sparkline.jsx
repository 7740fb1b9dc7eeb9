import { getSparklineGeometry } from '@curvalis/domain/charts/getSparklineGeometry';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/hooks/ui/useTheme';

export function Sparkline({ series, width = 114, height = 32 }) {
	const { colors } = useTheme();
	const { linePath, lastPoint } = getSparklineGeometry(series, { width, height });
	return (
		<Svg width={width} height={height}>
			<Path
				d={linePath}
				fill="none"
				stroke={colors.tint}
				strokeWidth={2}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
			<Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.tint} />
		</Svg>
	);
}

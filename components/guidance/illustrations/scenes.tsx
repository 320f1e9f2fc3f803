import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from '@/components/illustrations/palette';
import type { ArticleCollection } from '@/lib/guidance/types';

const { brownHair, farHill, greyHair, ivory, leaves, nearHill, skin, sky, sun, trunk } = palette;
const STROKE = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;

/** The head of the person in care, centred on `x` and `y`. */
function OlderHead({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(0.72)`}>
      <Circle cx={15} cy={-25} r={9} fill={greyHair} />
      <Circle cx={2} cy={-5} r={20} fill={greyHair} />
      <Circle r={16} fill={skin} />
      <Path d="M-17-3q6-18 22-14q10 3 12 16q-14-2-18-9q-5 6-16 7" fill={greyHair} />
    </G>
  );
}

function CaregiverHead({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(0.72)`}>
      <Path d="M-22-4a22 24 0 0 1 44 0v24h-44Z" fill={brownHair} />
      <Circle r={18} fill={skin} />
      <Path d="M-20-2q4-24 26-18q10 3 13 14q-18 2-24-8q-4 10-15 12" fill={brownHair} />
    </G>
  );
}

/** The foreground of each collection, in a box of 350 by 140. It stays between x = 90 and x = 260. */
export const SCENES: Record<ArticleCollection, ReactElement> = {
  everyday: (
    <G>
      <Path d="M118 128V78a23 23 0 0 1 46 0v50Z" fill={ivory} />
      <CaregiverHead x={142} y={40} />
      <Path d="M162 128V91a21 21 0 0 1 42 0v37Z" fill={sun} />
      <OlderHead x={184} y={59} />
      <Path d="M150 74q12 20 28 18" stroke={ivory} strokeWidth={10} {...STROKE} />
      <Circle cx={181} cy={92} r={5.5} fill={skin} />
      <Path d="M208 94h14l22 28M226 99l-12 23M220 110h15" stroke={trunk} strokeWidth={4} {...STROKE} />
      <Circle cx={207} cy={94} r={5} fill={skin} />
      <Circle cx={213} cy={124} r={6} fill={ivory} />
      <Circle cx={245} cy={124} r={6} fill={ivory} />
    </G>
  ),
  nutrition: (
    <G>
      <Path
        d="M150 56q-7-8 0-15t0-15M170 52q-7-8 0-15t0-15M190 56q-7-8 0-15t0-15"
        stroke={trunk}
        strokeWidth={4}
        {...STROKE}
      />
      <Ellipse cx={170} cy={73} rx={40} ry={9} fill={sun} />
      <Path d="M124 73h92q0 34-28 44v7h-36v-7q-28-10-28-44" fill={ivory} />
      <Path d="M140 90h60" stroke={leaves} strokeWidth={4} strokeDasharray="1 10.8" {...STROKE} />
      <Path d="M224 72h34l-5 52h-24Z" fill={ivory} />
      <Path d="M229 88h24l-3 31h-18Z" fill={trunk} />
      <Path d="M107 98q-16-6-16 11q2 17 16 15q14 2 16-15q0-17-16-11" fill={sun} />
      <Path d="M107 97q0-12 12-12q0 11-12 12" fill={trunk} />
    </G>
  ),
  activities: (
    <G>
      <Path d="M112 128V84a24 24 0 0 1 48 0v44Z" fill={sun} />
      <OlderHead x={137} y={48} />
      <Path d="M148 76l20 6" stroke={sun} strokeWidth={11} {...STROKE} />
      <G transform="rotate(18 184 84)">
        <Path d="M176 74q-14 8 0 18M196 88l14-18" stroke={ivory} strokeWidth={4} {...STROKE} />
        <Rect x={174} y={70} width={25} height={26} rx={5} fill={ivory} />
      </G>
      <Circle cx={170} cy={81} r={5.5} fill={skin} />
      <Path d="M220 82l2 4M227 80l2 4M222 92l2 4" stroke={trunk} strokeWidth={3} {...STROKE} />
      <Path d="M243 110V74" stroke={trunk} strokeWidth={4} {...STROKE} />
      <Path d="M243 102q2-14 16-14q-2 14-16 14" fill={trunk} />
      <Path d="M232 54l6 6l5-8l5 8l6-6v13a11 11 0 0 1-22 0Z" fill={sun} />
      <Path d="M228 108h30l-4 21h-22Z" fill={ivory} />
    </G>
  ),
  paperwork: (
    <G>
      <Rect x={104} y={38} width={66} height={86} rx={7} fill={trunk} transform="rotate(-10 137 81)" />
      <Rect x={130} y={22} width={80} height={104} rx={7} fill={ivory} />
      <Path d="M143 45l5 5l8-10M143 68l5 5l8-10" stroke={nearHill} strokeWidth={4} {...STROKE} />
      <Path d="M165 46h32M165 69h24" stroke={trunk} strokeWidth={5} {...STROKE} />
      <Path d="M144 106q8-20 11-8t9 0q4 10 18 5" stroke={sky} strokeWidth={3} {...STROKE} />
      <Rect x={198} y={86} width={60} height={41} rx={6} fill={sun} />
      <Path d="M204 93l24 17l24-17" stroke={ivory} strokeWidth={3.5} {...STROKE} />
    </G>
  ),
  self_care: (
    <G>
      <Rect x={124} y={52} width={76} height={66} rx={20} fill={sun} />
      <Path d="M140 114V82a22 22 0 0 1 44 0v32Z" fill={ivory} />
      <CaregiverHead x={162} y={44} />
      <Rect x={112} y={88} width={22} height={38} rx={11} fill={sun} />
      <Rect x={190} y={88} width={22} height={38} rx={11} fill={sun} />
      <Rect x={122} y={110} width={80} height={16} rx={4} fill={sun} />
      <Path d="M153 80h18v10a9 9 0 0 1-18 0Z" fill={nearHill} />
      <Circle cx={151} cy={91} r={5} fill={skin} />
      <Circle cx={173} cy={91} r={5} fill={skin} />
      <Path d="M232 78l-15-15a9.5 9.5 0 0 1 15-11a9.5 9.5 0 0 1 15 11Z" fill={trunk} />
    </G>
  ),
  bookmarks: (
    <G>
      <Rect x={108} y={46} width={134} height={80} rx={8} fill={trunk} />
      <Path d="M175 42q-28-14-60-6v78q32-6 60 7q28-13 60-7V36q-32-8-60 6" fill={ivory} />
      <Path d="M175 44v74M128 56h33M128 72h33M128 88h22" stroke={trunk} strokeWidth={4} {...STROKE} />
      <Path d="M195 28h24v58l-12-10l-12 10Z" fill={sun} />
      <Path d="M195 28h24v5h-24Z" fill={farHill} opacity={0.25} />
    </G>
  ),
};

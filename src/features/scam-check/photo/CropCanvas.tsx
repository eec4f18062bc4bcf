import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {BRAND_COLORS} from '../../../../core/palette';
import {
  dragCrop,
  scaleRectangle,
  type CropHandle,
  type Rectangle,
  type Size,
} from '../../../domain/scam/cropGeometry';
import type {Photo, RecognizedLine} from '../../../services/device';
import {CropHandleView} from './CropHandleView';

const HANDLE_SIZE = 48;
/** As a fraction of the line's height. */
const UNDERLINE_THICKNESS = 0.08;

/** `x` and `y` are fractions of the crop's size. */
const CORNERS = [
  {handle: 'topLeft', x: 0, y: 0},
  {handle: 'topRight', x: 1, y: 0},
  {handle: 'bottomLeft', x: 0, y: 1},
  {handle: 'bottomRight', x: 1, y: 1},
] as const;

type Props = {
  photo: Photo;
  crop: Rectangle;
  selectedLines: RecognizedLine[];
  onChange: (crop: Rectangle) => void;
};

/** Dims the photo outside the crop and underlines the selected lines. */
function CropOverlay({
  photo,
  crop,
  selectedLines,
}: Omit<Props, 'onChange'>): ReactElement {
  const outerPath = `M0 0H${photo.width}V${photo.height}H0Z`;
  const cropPath = `M${crop.left} ${crop.top}h${crop.width}v${crop.height}h${-crop.width}Z`;
  return (
    <Svg
      viewBox={`0 0 ${photo.width} ${photo.height}`}
      width="100%"
      height="100%">
      <Path
        d={outerPath + cropPath}
        fillRule="evenodd"
        fill="black"
        opacity={0.5}
      />
      {selectedLines.map(
        ({frame}, index) =>
          frame && (
            <Rect
              key={index}
              x={frame.left}
              y={frame.top + frame.height}
              width={frame.width}
              height={frame.height * UNDERLINE_THICKNESS}
              fill={BRAND_COLORS.gradientStart}
            />
          ),
      )}
    </Svg>
  );
}

function ScaledCanvas({
  scale,
  ...props
}: Props & {scale: number}): ReactElement {
  const {photo, crop, onChange} = props;
  const photoSize = {width: photo.width * scale, height: photo.height * scale};
  const box = scaleRectangle(crop, scale);

  function applyDrag(
    initialCrop: Rectangle,
    handle: CropHandle,
    translationX: number,
    translationY: number,
  ): void {
    onChange(
      dragCrop(
        initialCrop,
        {handle, deltaX: translationX / scale, deltaY: translationY / scale},
        photo,
      ),
    );
  }

  // The margin keeps the corner handles inside their parent, which Android requires for touches.
  return (
    <View
      style={{
        width: photoSize.width + HANDLE_SIZE,
        height: photoSize.height + HANDLE_SIZE,
      }}>
      <View style={[styles.photo, photoSize]}>
        <Image source={{uri: photo.uri}} style={photoSize} />
        <View className="absolute inset-0">
          <CropOverlay {...props} />
        </View>
      </View>
      <CropHandleView
        handle="interior"
        bounds={{
          ...box,
          left: box.left + HANDLE_SIZE / 2,
          top: box.top + HANDLE_SIZE / 2,
        }}
        crop={crop}
        onDrag={applyDrag}>
        <View className="h-full w-full border-2 border-brand" />
      </CropHandleView>
      {CORNERS.map(({handle, x, y}) => (
        <CropHandleView
          key={handle}
          handle={handle}
          bounds={{
            left: box.left + x * box.width,
            top: box.top + y * box.height,
            width: HANDLE_SIZE,
            height: HANDLE_SIZE,
          }}
          crop={crop}
          onDrag={applyDrag}>
          <View className="h-6 w-6 rounded-full border-[3px] border-white bg-brand" />
        </CropHandleView>
      ))}
    </View>
  );
}

/** Fits the photo into the available space. Screen readers use the list of lines instead. */
export function CropCanvas(props: Props): ReactElement {
  const [space, setSpace] = useState<Size>({width: 0, height: 0});
  const scale = Math.min(
    (space.width - HANDLE_SIZE) / props.photo.width,
    (space.height - HANDLE_SIZE) / props.photo.height,
  );
  return (
    <View
      aria-hidden
      className="flex-1"
      onLayout={event => setSpace(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">
        {scale > 0 && <ScaledCanvas {...props} scale={scale} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({photo: {margin: HANDLE_SIZE / 2}});

import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {isLineInCrop, type Rectangle} from '../../../domain/scam/cropGeometry';
import type {RecognizedLine} from '../../../services/device';
import {AppText} from '../../../shared/components/AppText';
import {Button} from '../../../shared/components/Button';
import {ListCard} from '../../../shared/components/Card';
import {ChoiceRow} from '../../../shared/components/ChoiceRow';
import {
  LIST_CONTENT_STYLE,
  ScreenFrame,
} from '../../../shared/components/Screen';
import {SegmentedControl} from '../../../shared/components/SegmentedControl';
import {formatCount} from '../../../shared/formatting/counts';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {CropCanvas} from './CropCanvas';
import type {RecognizedPhoto} from './usePhotoInput';

const MODES = [
  {value: 'crop', label: 'Drag a box'},
  {value: 'list', label: 'Pick from a list'},
] as const;
type Mode = (typeof MODES)[number]['value'];

type Props = RecognizedPhoto & {
  onConfirm: (text: string) => void;
  onCancel: () => void;
};

/** Selects lines of a photo. Going back returns to the form instead of leaving the route. */
export function CropStep({
  photo,
  lines,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const [mode, setMode] = useState<Mode>('crop');
  const [crop, setCrop] = useState<Rectangle>({
    left: 0,
    top: 0,
    width: photo.width,
    height: photo.height,
  });
  const [selectedLines, setSelectedLines] = useState(lines);
  usePreventRemove(true, onCancel);

  // The iOS back swipe would take drags from the handles.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation]);

  function changeCrop(newCrop: Rectangle): void {
    setCrop(newCrop);
    setSelectedLines(lines.filter(line => isLineInCrop(line.frame, newCrop)));
  }

  function toggleLine(toggledLine: RecognizedLine): void {
    setSelectedLines(
      lines.filter(
        line => selectedLines.includes(line) !== (line === toggledLine),
      ),
    );
  }

  const isEmpty = selectedLines.length === 0;
  const emptyHint =
    mode === 'crop'
      ? 'No readable text in the box.'
      : 'Choose at least one line.';
  const footer = (
    <Button
      label={
        isEmpty
          ? 'No lines selected'
          : `Use ${formatCount(selectedLines.length, 'line')}`
      }
      isDisabled={isEmpty}
      onPress={() => onConfirm(selectedLines.map(line => line.text).join('\n'))}
    />
  );

  return (
    <ScreenFrame title="Crop photo" footer={footer}>
      <View className="gap-3 px-4 pt-2">
        <SegmentedControl<Mode>
          label="How to select"
          options={[...MODES]}
          value={mode}
          onChange={setMode}
        />
        <AppText
          variant="secondary"
          color={isEmpty ? 'danger' : 'muted'}
          aria-live="polite"
          className="text-center">
          {isEmpty ? emptyHint : 'Keep the whole message and its link.'}
        </AppText>
      </View>
      {mode === 'crop' ? (
        <CropCanvas
          photo={photo}
          crop={crop}
          selectedLines={selectedLines}
          onChange={changeCrop}
        />
      ) : (
        <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
          <ListCard>
            {lines.map((line, index) => (
              <ChoiceRow
                key={index}
                role="checkbox"
                title={line.text}
                isChecked={selectedLines.includes(line)}
                onPress={() => toggleLine(line)}
              />
            ))}
          </ListCard>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

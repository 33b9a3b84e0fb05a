import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../../../ui/IconButton';
import { MapButtonGroup } from './MapControls';

interface CameraButtonsProps {
  isLocating: boolean;
  onZoom: (zoomDelta: number) => void;
  onLocate: () => void;
}

export function CameraButtons({ isLocating, onZoom, onLocate }: CameraButtonsProps) {
  return (
    <>
      <MapButtonGroup>
        <IconButton icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
        <IconButton icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
      </MapButtonGroup>
      <MapButtonGroup>
        <IconButton
          icon={LocateFixed}
          label="Show my location"
          isDisabled={isLocating}
          onPress={onLocate}
        />
      </MapButtonGroup>
    </>
  );
}

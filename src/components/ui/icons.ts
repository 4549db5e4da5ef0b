// Single icons, because the package index imports all 2,500 of them.

import ArchiveIcon from "lucide-react-native/icons/archive";
import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import BarcodeIcon from "lucide-react-native/icons/barcode";
import BoxesIcon from "lucide-react-native/icons/boxes";
import CameraIcon from "lucide-react-native/icons/camera";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import ClipboardPasteIcon from "lucide-react-native/icons/clipboard-paste";
import CombineIcon from "lucide-react-native/icons/combine";
import CopyIcon from "lucide-react-native/icons/copy";
import DownloadIcon from "lucide-react-native/icons/download";
import EllipsisVerticalIcon from "lucide-react-native/icons/ellipsis-vertical";
import EqualNotIcon from "lucide-react-native/icons/equal-not";
import FileBracesIcon from "lucide-react-native/icons/file-braces";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileTextIcon from "lucide-react-native/icons/file-text";
import FileUpIcon from "lucide-react-native/icons/file-up";
import FlashlightIcon from "lucide-react-native/icons/flashlight";
import GripVerticalIcon from "lucide-react-native/icons/grip-vertical";
import InfoIcon from "lucide-react-native/icons/info";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import LayersIcon from "lucide-react-native/icons/layers";
import LightbulbIcon from "lucide-react-native/icons/lightbulb";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import LockIcon from "lucide-react-native/icons/lock";
import MinusIcon from "lucide-react-native/icons/minus";
import PanelsTopLeftIcon from "lucide-react-native/icons/panels-top-left";
import PencilIcon from "lucide-react-native/icons/pencil";
import PlusIcon from "lucide-react-native/icons/plus";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import RepeatIcon from "lucide-react-native/icons/repeat";
import ScanBarcodeIcon from "lucide-react-native/icons/scan-barcode";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import SearchIcon from "lucide-react-native/icons/search";
import ShareIcon from "lucide-react-native/icons/share";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import SquareCheckIcon from "lucide-react-native/icons/square-check";
import TextAlignStartIcon from "lucide-react-native/icons/text-align-start";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import VibrateIcon from "lucide-react-native/icons/vibrate";
import Volume2Icon from "lucide-react-native/icons/volume-2";
import XIcon from "lucide-react-native/icons/x";
import ZoomInIcon from "lucide-react-native/icons/zoom-in";
import ZoomOutIcon from "lucide-react-native/icons/zoom-out";

export const ICONS = {
	alert: CircleAlertIcon,
	archive: ArchiveIcon,
	arrowLeft: ArrowLeftIcon,
	barcode: BarcodeIcon,
	boxes: BoxesIcon,
	camera: CameraIcon,
	cameraOff: CameraOffIcon,
	check: CheckIcon,
	checkCircle: CircleCheckIcon,
	chevronDown: ChevronDownIcon,
	chevronRight: ChevronRightIcon,
	chevronUp: ChevronUpIcon,
	circleDashed: CircleDashedIcon,
	close: XIcon,
	combine: CombineIcon,
	copy: CopyIcon,
	download: DownloadIcon,
	exclamation: TriangleAlertIcon,
	fileJson: FileBracesIcon,
	fileSpreadsheet: FileSpreadsheetIcon,
	fileText: FileTextIcon,
	fileUp: FileUpIcon,
	grip: GripVerticalIcon,
	info: InfoIcon,
	keyboard: KeyboardIcon,
	layers: LayersIcon,
	lightbulb: LightbulbIcon,
	listChecks: ListChecksIcon,
	lock: LockIcon,
	menu: EllipsisVerticalIcon,
	minus: MinusIcon,
	notEqual: EqualNotIcon,
	paste: ClipboardPasteIcon,
	pencil: PencilIcon,
	plus: PlusIcon,
	qrCode: QrCodeIcon,
	repeat: RepeatIcon,
	scan: ScanLineIcon,
	scanBarcode: ScanBarcodeIcon,
	search: SearchIcon,
	select: SquareCheckIcon,
	share: ShareIcon,
	shield: ShieldCheckIcon,
	sliders: SlidersHorizontalIcon,
	table: PanelsTopLeftIcon,
	text: TextAlignStartIcon,
	torch: FlashlightIcon,
	trash: Trash2Icon,
	undo: Undo2Icon,
	vibrate: VibrateIcon,
	volume: Volume2Icon,
	zoomIn: ZoomInIcon,
	zoomOut: ZoomOutIcon,
};

export type IconName = keyof typeof ICONS;

import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Receipt from "lucide-react-native/icons/receipt";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const LOG_LOOKS = {
  expense: { icon: Receipt, tone: "success" },
  incident: { icon: TriangleAlert, tone: "warning" },
  note: { icon: NotebookPen, tone: "primary" },
} as const;

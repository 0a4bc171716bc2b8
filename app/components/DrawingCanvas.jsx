import { Canvas, Picture, Skia } from "@shopify/react-native-skia";
import { useMemo } from "react";

/** Shows what `draw(canvas)` draws, in points. It is drawn again when `draw` changes. */
export default function DrawingCanvas({ width, height, draw }) {
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording(Skia.XYWHRect(0, 0, width, height)));
    return recorder.finishRecordingAsPicture();
  }, [width, height, draw]);

  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

import cartonDent from "./carton-dent.jpg";
import cartonFront from "./carton-front.jpg";
import cartonLabel from "./carton-label.jpg";
import cartonSide from "./carton-side.jpg";
import cartonStack from "./carton-stack.jpg";
import chairFront from "./chair-front.jpg";
import chairJoint from "./chair-joint.jpg";
import chairScratch from "./chair-scratch.jpg";
import chairSide from "./chair-side.jpg";
import mugChip from "./mug-chip.jpg";
import mugFront from "./mug-front.jpg";
import mugSet from "./mug-set.jpg";
import towelStack from "./towel-stack.jpg";
import towelStain from "./towel-stain.jpg";

/** The asset of each sample photo, in the order in which the fake camera shows them. */
export const SAMPLE_PHOTOS = {
  "carton-front": cartonFront,
  "carton-side": cartonSide,
  "carton-label": cartonLabel,
  "carton-stack": cartonStack,
  "carton-dent": cartonDent,
  "towel-stack": towelStack,
  "towel-stain": towelStain,
  "chair-front": chairFront,
  "chair-side": chairSide,
  "chair-joint": chairJoint,
  "chair-scratch": chairScratch,
  "mug-front": mugFront,
  "mug-set": mugSet,
  "mug-chip": mugChip,
};

const PORTRAIT_NAMES = ["chair-front", "chair-side"];

export function getSamplePhotoSize(name) {
  return PORTRAIT_NAMES.includes(name)
    ? { width: 900, height: 1200 }
    : { width: 1200, height: 900 };
}

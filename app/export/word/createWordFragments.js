/**
 * docx builds dozens of objects per photo and deflates each media entry, all without
 * yielding. The photos are therefore written as XML fragments, for which docx holds only a marker
 * paragraph, and the fragments and their relationships are patched into its output.
 */
import { Paragraph } from "docx";
import { EMUS_PER_POINT } from "../pageLayout";

const MARKERS = /<w:p><w:pPr><w:pStyle w:val="Fragment(\d+)"\/><\/w:pPr><\/w:p>/g;
/** Leaves the lower ids to the drawings that docx numbers: the logo and the signatures. */
const FIRST_DRAWING_ID = 100;

const DRAWING_NAMESPACE = "http://schemas.openxmlformats.org/drawingml/2006/main";
const PICTURE_NAMESPACE = "http://schemas.openxmlformats.org/drawingml/2006/picture";
const IMAGE_RELATIONSHIP =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships/image";
const XML_ENTITIES = { "<": "&lt;", ">": "&gt;", "&": "&amp;", '"': "&quot;" };

export function escapeXml(text) {
  return text.replace(/[<>&"]/g, (character) => XML_ENTITIES[character]);
}

function formatDrawing({ id, relationshipId, size, name }) {
  const [width, height] = [size.width, size.height].map((side) =>
    Math.round(side * EMUS_PER_POINT),
  );
  const extent = `cx="${width}" cy="${height}"`;
  return [
    `<w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0"><wp:extent ${extent}/>`,
    `<wp:docPr id="${id}" name="${escapeXml(name)}" descr="${escapeXml(name)}"/>`,
    `<wp:cNvGraphicFramePr><a:graphicFrameLocks xmlns:a="${DRAWING_NAMESPACE}" noChangeAspect="1"/>`,
    `</wp:cNvGraphicFramePr><a:graphic xmlns:a="${DRAWING_NAMESPACE}">`,
    `<a:graphicData uri="${PICTURE_NAMESPACE}"><pic:pic xmlns:pic="${PICTURE_NAMESPACE}">`,
    `<pic:nvPicPr><pic:cNvPr id="0" name=""/><pic:cNvPicPr/></pic:nvPicPr>`,
    `<pic:blipFill><a:blip r:embed="${relationshipId}"/><a:stretch><a:fillRect/></a:stretch>`,
    `</pic:blipFill><pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm>`,
    `<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>`,
    `</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`,
  ].join("");
}

/** Returns the fragments of one document's body. Pass `patches` to `officePackage.write`. */
export function createWordFragments(officePackage) {
  const fragments = [];
  const relationships = [];
  const relationshipIdsByImage = new Map();
  let nextDrawingId = FIRST_DRAWING_ID;

  function getRelationshipId(image) {
    if (!relationshipIdsByImage.has(image)) {
      const id = `photo${relationships.length + 1}`;
      const target = `media/${id}.jpg`;
      officePackage.addImage(`word/${target}`, image);
      relationships.push(
        `<Relationship Id="${id}" Type="${IMAGE_RELATIONSHIP}" Target="${target}"/>`,
      );
      relationshipIdsByImage.set(image, id);
    }
    return relationshipIdsByImage.get(image);
  }

  /** Returns the XML of a run that shows `image` at `size`, in points. */
  function formatImageRun({ image, size, name }) {
    nextDrawingId += 1;
    return formatDrawing({
      id: nextDrawingId,
      relationshipId: getRelationshipId(image),
      size,
      name,
    });
  }

  /** Returns the element to give docx where the paragraph or table `xml` belongs. */
  function createMarker(xml) {
    fragments.push(xml);
    return new Paragraph({ style: `Fragment${fragments.length - 1}` });
  }

  const patches = [
    {
      pathPattern: /^word\/document\.xml$/,
      patchXml: (xml) => xml.replace(MARKERS, (_, index) => fragments[index]),
    },
    {
      pathPattern: /^word\/_rels\/document\.xml\.rels$/,
      patchXml: (xml) => xml.replace("</Relationships>", `${relationships.join("")}$&`),
    },
  ];

  return { formatImageRun, createMarker, patches };
}

import * as m from "#messages";
import { imageOutline } from "ionicons/icons";
import { useEffect, useRef, useState } from "react";
import { usePhoto, usePhotoIdOf } from "../../../data/meals/photos";
import { Icon } from "../controls/Icon";
import "./photo.css";

export const Picture = ({ dataUrl }: { dataUrl: string }) => (
  <img src={dataUrl} alt={m.meal_photo_description()} decoding="async" />
);

export function SavedPhoto({ id }: { id: string }) {
  const dataUrl = usePhoto(id);
  if (dataUrl !== null) return dataUrl && <Picture dataUrl={dataUrl} />;
  return (
    <span className="photo-absent">
      <Icon icon={imageOutline} />
      <span className="detail">{m.meal_photo_absent()}</span>
    </span>
  );
}

/** A list may hold hundreds, so each is fetched only once it has come into view. */
function Thumbnail({ id }: { id: string }) {
  const frame = useRef<HTMLSpanElement>(null);
  const [wasSeen, setSeen] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver((seen) => seen.some((one) => one.isIntersecting) && setSeen(true));
    observer.observe(frame.current!);
    return () => observer.disconnect();
  }, []);
  return (
    <span className="thumbnail" ref={frame}>
      {wasSeen && <SavedPhoto id={id} />}
    </span>
  );
}

/** The photo that a meal has now, small, for the start or end of a row. Nothing if it has none. */
export function MealThumbnail({ mealId }: { mealId: string }) {
  const id = usePhotoIdOf(mealId);
  return id ? <Thumbnail id={id} /> : null;
}

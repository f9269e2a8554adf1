import * as m from "#messages";
import { cameraOutline, closeOutline, imagesOutline } from "ionicons/icons";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { describeFailure } from "../../data/account/failure";
import { newPhoto, pickPicture, type PhotoSource } from "../../data/meals/newPhoto";
import type { MealFields } from "../../data/meals/rules/mealForm";
import { Button, IconButton } from "../parts/controls/Button";
import { Problem } from "../parts/controls/States";
import { useDraft } from "../parts/forms/draft";
import { Picture, SavedPhoto } from "../parts/meals/MealPhoto";

interface Props {
  isAdding: boolean;
  /** Is given the work on a picked photo, which resolves to whether the form then has it. */
  onAdding: (work: Promise<boolean>) => void;
}

export function PhotoField({ isAdding, onAdding }: Props) {
  // With a photo, the meal no longer needs a food.
  const { field } = useController<MealFields, "photo">({ name: "photo", rules: { deps: "items" } });
  const draft = useDraft();
  const [problem, setProblem] = useState<string>();
  const photo = field.value;
  const hasFood = useWatch<MealFields, "items">({ name: "items" }).some(({ name }) => name);

  function fail(error: unknown) {
    setProblem(describeFailure(error, m.log_meal_photo_failed()));
    return null;
  }

  async function keep(picture: Blob[]) {
    const added = await newPhoto(picture).catch(fail);
    if (added) field.onChange(added);
    return added !== null;
  }

  async function add(source: PhotoSource) {
    setProblem(undefined);
    const picture = await draft.whileAway(() => pickPicture(source)).catch(fail);
    if (picture) onAdding(keep(picture));
  }

  if (photo) {
    return (
      <div className="stack tight">
        <div className="photo">
          {photo.dataUrl ? <Picture dataUrl={photo.dataUrl} /> : <SavedPhoto id={photo.id} />}
          <IconButton icon={closeOutline} label={m.log_meal_photo_remove()} onClick={() => field.onChange(null)} />
        </div>
        {!hasFood && <p className="detail">{m.log_meal_photo_is_enough()}</p>}
      </div>
    );
  }
  return (
    <div className="stack tight">
      <div className="side-by-side">
        <Button kind="secondary" icon={cameraOutline} disabled={isAdding} onClick={() => add("camera")}>
          {m.log_meal_photo_take()}
        </Button>
        <Button kind="secondary" icon={imagesOutline} disabled={isAdding} onClick={() => add("gallery")}>
          {m.log_meal_photo_from_gallery()}
        </Button>
      </div>
      {isAdding && (
        <p role="status" className="detail">
          {m.log_meal_photo_adding()}
        </p>
      )}
      <Problem>{problem}</Problem>
    </div>
  );
}

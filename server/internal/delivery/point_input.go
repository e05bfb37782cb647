package delivery

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/usertext"
)

// DefaultRadiusM is the radius of a point whose input has none.
const DefaultRadiusM = 200

const maxPlannedPointCount = 500

// replacePlannedPoints makes inputs the planned points. An input with the ID of an existing one keeps its state.
func (i *itinerary) replacePlannedPoints(inputs []apitypes.PointInput) error {
	previous, _ := partitionPoints(i.points, isPlanned)
	unmatched := indexPointsByID(previous)
	planned := make([]apitypes.Point, len(inputs))
	for index, input := range inputs {
		point, exists := unmatched[getValueOrZero(input.ID)]
		if !exists {
			point = i.newPoint()
		}
		delete(unmatched, point.ID)
		if err := applyPointInput(&point, input, fmt.Sprintf("/points/%d", index)); err != nil {
			return err
		}
		planned[index] = point
	}
	i.setPlannedPoints(planned)
	return nil
}

func (i *itinerary) reorderPlannedPoints(pointIDs []uuid.UUID) error {
	planned, _ := partitionPoints(i.points, isPlanned)
	if len(pointIDs) != len(planned) {
		return apperror.NewInvalidField("/pointIds", "has %d items for %d points", len(pointIDs), len(planned))
	}
	unmatched := indexPointsByID(planned)
	for index, pointID := range pointIDs {
		point, exists := unmatched[pointID]
		if !exists {
			return apperror.NewInvalidField("/pointIds", "has the unknown, generated or repeated point %s", pointID)
		}
		delete(unmatched, pointID)
		planned[index] = point
	}
	i.setPlannedPoints(planned)
	return nil
}

func (i *itinerary) addPlannedPoint(pointID uuid.UUID, input apitypes.PointInput) error {
	if planned, _ := partitionPoints(i.points, isPlanned); len(planned) >= maxPlannedPointCount {
		return apperror.New(apitypes.ErrorCodeTooManyPoints, "a delivery has at most %d points", maxPlannedPointCount)
	}
	point := i.newPoint()
	point.ID = pointID
	if err := applyPointInput(&point, input, ""); err != nil {
		return err
	}
	i.points = slices.Insert(i.points, i.findPlannedIndex(getPosition(point)), point)
	return nil
}

func (i *itinerary) findEditableIndex(pointID uuid.UUID) (int, error) {
	index := slices.IndexFunc(i.points, func(point apitypes.Point) bool { return point.ID == pointID })
	if index < 0 {
		return 0, apperror.NewNotFound("point", pointID)
	}
	if i.points[index].Generated {
		return 0, apperror.New(apitypes.ErrorCodePointGenerated, "point %s is generated and cannot be edited", pointID)
	}
	return index, nil
}

// applyPointInput copies input to point. inputField is the JSON pointer of input in its request.
func applyPointInput(point *apitypes.Point, input apitypes.PointInput, inputField string) error {
	name, err := usertext.TrimRequired(input.Name, inputField+"/name")
	if err != nil {
		return err
	}
	point.Name, point.Type, point.Note = name, input.Type, usertext.TrimOptional(input.Note)
	point.Lat, point.Lon, point.RadiusM = input.Lat, input.Lon, cmp.Or(getValueOrZero(input.RadiusM), DefaultRadiusM)
	point.DueAt, err = parsePlannedTime(input.DueAt, inputField+"/dueAt")
	return err
}

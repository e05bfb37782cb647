package tracking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
	"kilopost/server/internal/pagination"
)

// MinGapDuration is the time without a fix beyond which a track has a gap.
const MinGapDuration = 5 * time.Minute

const (
	simplifyToleranceDegrees = 15 / geo.MetersPerDegree
	// Douglas-Peucker is quadratic on a zigzag, so it runs on chunks of this many vertices.
	simplifyChunkSize = 500
)

// trackCursor is the last fix that a client has, in one version of the track.
type trackCursor struct {
	fixKey
	Version int
}

// Vertex is the part of a fix that a drawn or exported track needs.
type Vertex struct {
	ClientID uuid.UUID
	At       time.Time
	Lat, Lon float64
}

// GetTrack returns what the simplified track has gained since cursor, or the whole track when earlier parts changed.
func (s *Service) GetTrack(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, cursor *string,
) (apitypes.Track, error) {
	row, err := s.deliveries.Find(ctx, principal, deliveryID)
	if err != nil {
		return apitypes.Track{}, err
	}
	known, err := pagination.DecodeCursor[trackCursor](cursor)
	if err != nil {
		return apitypes.Track{}, err
	}
	query := s.db.WithContext(ctx)
	isExtension := known != nil && known.Version == row.TrackVersion
	if isExtension {
		query = query.Where("(at, client_id) >= (?, ?)", known.At, known.ClientID)
	}
	vertices, err := LoadVertices(query, deliveryID)
	if err != nil {
		return apitypes.Track{}, err
	}
	next := trackCursor{Version: row.TrackVersion}
	if len(vertices) > 0 {
		last := vertices[len(vertices)-1]
		next.At, next.ClientID = last.At, last.ClientID
	}
	return apitypes.Track{
		Segments: BuildSegments(vertices), Cursor: pagination.EncodeCursor(next), ReplacesPrevious: !isExtension,
	}, nil
}

// LoadVertices returns the fixes of a delivery in track order. It scans them itself, because GORM's reflection
// would dominate the time of a long track.
func LoadVertices(db *gorm.DB, deliveryID uuid.UUID) (vertices []Vertex, err error) {
	rows, err := SelectFixes(db, deliveryID).Select("client_id, at, lat, lon").Rows()
	if err != nil {
		return nil, fmt.Errorf("load track of delivery %s: %w", deliveryID, err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	var fix Vertex
	for rows.Next() {
		if err := rows.Scan(&fix.ClientID, &fix.At, &fix.Lat, &fix.Lon); err != nil {
			return nil, fmt.Errorf("scan fix %d of delivery %s: %w", len(vertices), deliveryID, err)
		}
		vertices = append(vertices, fix)
	}
	return vertices, rows.Err()
}

// BuildSegments splits a track at its gaps, and simplifies each part.
func BuildSegments(vertices []Vertex) []apitypes.TrackSegment {
	segments := []apitypes.TrackSegment{}
	appendSegment := func(run []Vertex, isGap bool) {
		if len(run) > 1 {
			segments = append(segments, apitypes.TrackSegment{
				Coordinates: geo.ConvertToCoordinates(simplifyRun(run)), IsGap: isGap,
				StartedAt: run[0].At, EndedAt: run[len(run)-1].At,
			})
		}
	}
	runStart := 0
	for index := 1; index < len(vertices); index++ {
		if vertices[index].At.Sub(vertices[index-1].At) > MinGapDuration {
			appendSegment(vertices[runStart:index], false)
			appendSegment(vertices[index-1:index+1], true)
			runStart = index
		}
	}
	appendSegment(vertices[runStart:], false)
	return segments
}

func simplifyRun(run []Vertex) orb.LineString {
	line := make(orb.LineString, len(run))
	for index, fix := range run {
		line[index] = orb.Point{fix.Lon, fix.Lat}
	}
	simplified := orb.LineString{line[0]}
	for start := 0; start < len(line)-1; start += simplifyChunkSize {
		chunk := line[start:min(start+simplifyChunkSize+1, len(line))].Clone()
		simplified = append(simplified, simplify.DouglasPeucker(simplifyToleranceDegrees).LineString(chunk)[1:]...)
	}
	return simplified
}

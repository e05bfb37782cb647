package report

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLabelOfACityOnTheTrackDoesNotCoverIt(t *testing.T) {
	city := orb.Point{50, 50}
	for name, track := range map[string]orb.LineString{
		"horizontal": {{0, 50}, city, {100, 50}},
		"vertical":   {{50, 0}, city, {50, 100}},
		"diagonal":   {{0, 0}, city, {100, 100}},
		"shallow":    {{0, 35}, city, {100, 65}},
		"bend":       {{0, 20}, city, {100, 20}},
	} {
		layout := labelLayout{frame: orb.Bound{Max: orb.Point{100, 100}}, lines: orb.MultiLineString{track}}

		area, found := layout.findLabelArea(city, 12)

		require.True(t, found, name)
		assert.Empty(t, clip.LineString(area, track), name)
	}
}

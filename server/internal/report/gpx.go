package report

import (
	"context"
	"encoding/xml"
	"fmt"
	"slices"
	"strconv"
	"time"

	"kilopost/server/internal/delivery"
	"kilopost/server/internal/tracking"
)

type gpxDocument struct {
	XMLName xml.Name   `xml:"http://www.topografix.com/GPX/1/1 gpx"`
	Version string     `xml:"version,attr"`
	Creator string     `xml:"creator,attr"`
	Name    string     `xml:"trk>name"`
	Points  []gpxPoint `xml:"trk>trkseg>trkpt"`
}

// gpxPoint has text coordinates, because encoding/xml writes small floats with an exponent, which GPX forbids.
type gpxPoint struct {
	Lat  string    `xml:"lat,attr"`
	Lon  string    `xml:"lon,attr"`
	Time time.Time `xml:"time"`
}

// ExportTrack returns every fix of a delivery as a GPX 1.1 track.
func (s *Service) ExportTrack(ctx context.Context, row *delivery.Delivery) (File, error) {
	fixes, err := tracking.LoadVertices(s.db.WithContext(ctx), row.ID)
	if err != nil {
		return File{}, err
	}
	track := gpxDocument{Version: "1.1", Creator: productName, Name: row.Title}
	for _, fix := range fixes {
		track.Points = append(track.Points, gpxPoint{
			Lat:  strconv.FormatFloat(fix.Lat, 'f', -1, 64),
			Lon:  strconv.FormatFloat(fix.Lon, 'f', -1, 64),
			Time: fix.At,
		})
	}
	content, err := xml.MarshalIndent(track, "", " ")
	if err != nil {
		return File{}, fmt.Errorf("encode track of delivery %s: %w", row.ID, err)
	}
	return File{Name: "kilopost-" + row.Code + ".gpx", Content: slices.Concat([]byte(xml.Header), content)}, nil
}

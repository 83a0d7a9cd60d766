package finance

import (
	"math"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
)

// agingRange is the inclusive range of days past the due date that a bucket covers.
type agingRange struct {
	bucket           financeapi.AgingBucket
	minDays, maxDays int32
}

var agingRanges = []agingRange{
	{financeapi.AgingBucketNotDue, math.MinInt32, -1},
	{financeapi.AgingBucketDays0To30, 0, 30},
	{financeapi.AgingBucketDays31To60, 31, 60},
	{financeapi.AgingBucketDays61To90, 61, 90},
	{financeapi.AgingBucketOver90Days, 91, math.MaxInt32},
}

// computeAging returns one total per bucket, in the order of agingRanges.
func computeAging(balances []db.SumOpenAmountsByAgeRow) []financeapi.AgingTotal {
	totals := make([]financeapi.AgingTotal, len(agingRanges))
	for index, days := range agingRanges {
		total := financeapi.AgingTotal{Bucket: days.bucket}
		for _, balance := range balances {
			if balance.DaysPastDue >= days.minDays && balance.DaysPastDue <= days.maxDays {
				total.Amount = total.Amount.Add(balance.OpenAmount)
				total.InvoiceCount += int(balance.InvoiceCount)
			}
		}
		totals[index] = total
	}
	return totals
}

BILLING = {"itemNumber": "01_011_0107_1_1", "unit": "hour", "rateCents": 7023, "distanceM": 12_500}
NO_SHOW = {
    "kind": "no_show",
    "reason": "health",
    "isAtDoor": True,
    "recordedAt": "2027-01-11T22:10:00.000Z",
}
ENTERED_LATER = {"reason": "Phone battery was flat", "recordedAt": "2027-01-12T00:01:00.000Z"}
